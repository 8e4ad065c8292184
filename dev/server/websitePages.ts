const EMAIL_FIELD = '<label>Email <input name="email" type="email" autocomplete="email" required></label>';

const STYLE = `
  body { margin: 0; background: #fbf5ea; color: #16323f; font: 17px/1.5 system-ui, sans-serif; }
  main { max-width: 28rem; margin: auto; padding: 2rem 1.25rem; }
  header { color: #4f6570; font-size: 0.8rem; font-weight: 700; text-transform: uppercase; }
  form { display: grid; gap: 1rem; padding: 1.25rem; border-radius: 1.4rem; background: #fffdf9; }
  label { display: grid; gap: 0.25rem; font-weight: 600; }
  input, select { padding: 0.75rem; border: 1px solid #7f8f94; border-radius: 0.9rem; font: inherit; }
  button { padding: 0.85rem; border: 0; border-radius: 2rem; background: #08717f; color: #fff; font: inherit; }`;

export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
<main><header>Stand-in for the instructor’s website</header><h1>${title}</h1>${bodyHtml}</main>
</html>`;
}

export const CREATE_ACCOUNT_PAGE = renderPage(
  'Create an account',
  `<form method="post">
    <label>Name <input name="name" autocomplete="name"></label>${EMAIL_FIELD}<button>Create account</button>
  </form>`,
);

export const MANAGE_SUBSCRIPTION_PAGE = renderPage(
  'Manage your subscription',
  `<form method="post">${EMAIL_FIELD}<button>End subscription now</button></form>
  <h2>Next purchase in the app</h2>
  <form method="post" action="/website/next-checkout">
    ${EMAIL_FIELD}
    <label>Outcome <select name="outcome">
      <option value="cancelled">Cancelled</option>
      <option value="failed">Payment fails</option>
      <option value="purchased">Succeeds</option>
    </select></label>
    <button>Set outcome</button>
  </form>`,
);

export const TERMS_PAGE = renderPage('Terms', '<p>The instructor’s terms of use belong on this page.</p>');

export const PRIVACY_PAGE = renderPage(
  'Privacy',
  '<p>The instructor’s privacy policy belongs on this page.</p>',
);
