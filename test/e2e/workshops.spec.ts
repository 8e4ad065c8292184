import { createAccount, createChild, expect, test } from '../support/playwright';

import { getButton, openFromMore, openStaffSection } from '../support/finalTestActions';
import { createTicket, createWorkshop, deleteCreatedWorkshops } from '../support/workshopData';

test.afterEach(deleteCreatedWorkshops);

test('a ticket shows its time and group once staff assign a slot', async ({ openDevice }) => {
  const account = await createAccount();
  await createChild(account);
  const workshop = await createWorkshop({ title: `Splash ${account.userId.slice(0, 8)}` });
  await createTicket(workshop, { userId: account.userId });
  const [parent, staff] = await Promise.all([
    openDevice(account),
    openDevice(await createAccount({ role: 'staff' })),
  ]);
  await openFromMore(parent.page, 'Workshops');
  await getButton(parent.page, 'Add your child’s details').click();
  await parent.page.getByRole('radio', { name: /^Floats/ }).click();
  await parent.page.getByLabel('Age in years').fill('4');
  await getButton(parent.page, 'Save details').click();
  await expect(parent.page.getByText('Not yet assigned')).toBeVisible();

  await openStaffSection(staff.page, 'Slots');
  await getButton(staff.page, new RegExp(workshop.title)).click();
  await staff.page.getByRole('checkbox', { name: /Mila 4 years · Floats/ }).click();
  await getButton(staff.page, 'Assign 1 ticket').click();
  await staff.page.getByLabel('Group name').fill('Otters');
  await getButton(staff.page, /^Slot time/).click();
  await staff.page.locator('input[type=time]').fill('10:30');
  await getButton(staff.page, 'Done').click();
  await getButton(staff.page, 'Save slot').click();

  await expect(parent.page.getByText('10:30 · Otters')).toBeVisible();
});
