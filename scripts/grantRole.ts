import { roleRequestSchema } from '@domain/account';
import { Option, program } from 'commander';
import { assignRole, createMember, findMemberByEmail } from '../functions/src/account/members';

async function grantRole(emailArgument: string, options: { role: string }): Promise<void> {
  const request = roleRequestSchema.safeParse({ email: emailArgument, role: options.role });
  if (!request.success) throw new Error(`email must be an email address, received "${emailArgument}"`);
  const { email, role } = request.data;

  const existingMember = await findMemberByEmail(email);
  await assignRole(existingMember ?? (await createMember(email)), role);

  console.log(`${email} now has the role ${role}.`);
  if (!existingMember)
    console.log('The account is new: set its password with "Forgot password?" in the app.');
}

program
  .name('npm run role:grant --')
  .description("Sets a member's role in the project GOOGLE_CLOUD_PROJECT, and creates the member if needed.")
  .argument('<email>', "the member's email address")
  .addOption(new Option('--role <role>', 'the role to set').choices(['staff', 'parent']).default('staff'))
  .action(grantRole)
  .parseAsync()
  .catch((error: unknown) => program.error(error instanceof Error ? error.message : String(error)));
