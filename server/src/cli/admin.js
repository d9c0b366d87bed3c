import path from 'node:path';
import { Command, InvalidArgumentError } from 'commander';
import { runEntryPoint } from '../common/entryPoint.js';
import { dateSchema, emailSchema, idSchema, nameSchema } from '../common/fields.js';
import { createCommandAction } from './commandAction.js';
import { assignProfiles } from './commands/assignments.js';
import { exportAuditEvents } from './commands/auditExport.js';
import { createClinic, createClinician } from './commands/clinics.js';
import { importProviderFile, importResourceDirectory } from './commands/imports.js';
import { disableUser, enableUser } from './commands/users.js';

function createArgumentParser(schema) {
  return function parseArgument(text) {
    const { data, error } = schema.safeParse(text);
    if (error) {
      throw new InvalidArgumentError(error.issues[0].message);
    }
    return data;
  };
}

const parseName = createArgumentParser(nameSchema);
const parseEmail = createArgumentParser(emailSchema);
const parseId = createArgumentParser(idSchema);
const parseDate = createArgumentParser(dateSchema);

/** npm runs scripts in the package's directory, and passes the operator's as INIT_CWD. */
function parsePath(text) {
  return path.resolve(process.env.INIT_CWD ?? '.', text);
}

const program = new Command('npm run admin --')
  .description('Operator commands for the Sideplate database at DATABASE_URL.')
  .showHelpAfterError('Add --help for usage.');

program
  .command('create-clinic')
  .description('create a clinic')
  .requiredOption('--name <name>', 'unique name, shown to families', parseName)
  .requiredOption('--region <region>', 'state or region', parseName)
  .option('--reply-hours <text>', 'shown above messages, such as "Mon to Fri, 9 to 5"', parseName)
  .action(createCommandAction(createClinic));

program
  .command('create-clinician')
  .description('create a clinician, who then signs in by email')
  .requiredOption('--email <email>', 'sign-in address', parseEmail)
  .requiredOption('--name <name>', 'name shown to families', parseName)
  .requiredOption('--clinic <name>', 'name of an existing clinic', parseName)
  .option('--title <title>', 'such as "Feeding therapist"', parseName)
  .action(createCommandAction(createClinician));

program
  .command('disable-user')
  .description('sign a user out everywhere and block sign-in')
  .requiredOption('--email <email>', "the user's address", parseEmail)
  .action(createCommandAction(disableUser));

program
  .command('enable-user')
  .description('let a disabled user sign in again')
  .requiredOption('--email <email>', "the user's address", parseEmail)
  .action(createCommandAction(enableUser));

program
  .command('assign-profile')
  .description('assign a profile, or a whole caseload, to a clinician')
  .requiredOption('--to <email>', 'clinician who joins the care team', parseEmail)
  .option('--from <email>', 'clinician who leaves the care team', parseEmail)
  .option('--profile <id>', 'one profile (default: every profile of --from)', parseId)
  .action(createCommandAction(assignProfiles));

program
  .command('import-resources')
  .description('add or update articles from markdown files')
  .argument('[directory]', 'directory of .md files (default: the bundled articles)', parsePath)
  .option('--replace', 'also delete the articles that have no file')
  .addHelpText(
    'after',
    `
Each file starts with "title:" and "topic:" lines between two "---" lines.
The file name identifies the article. An invalid file cancels the whole import.`,
  )
  .action(createCommandAction(importResourceDirectory));

program
  .command('import-providers')
  .description('add or update directory entries from a CSV file')
  .argument('<file>', 'CSV file in UTF-8', parsePath)
  .option('--replace', 'also delete the providers that are not in the file')
  .addHelpText(
    'after',
    `
Required columns: name, specialties (separated by commas or semicolons), region,
telehealth (yes or no). Optional columns: phone, email, website.
Name and region identify a provider. An invalid cell cancels the whole import.`,
  )
  .action(createCommandAction(importProviderFile));

program
  .command('export-audit-events')
  .description('write audit events to a CSV file')
  .requiredOption('--output <file>', 'file to create; it must not exist', parsePath)
  .option('--profile <id>', 'only this profile', parseId)
  .option('--since <date>', 'first day, as YYYY-MM-DD in UTC', parseDate)
  .option('--until <date>', 'last day, as YYYY-MM-DD in UTC', parseDate)
  .action(createCommandAction(exportAuditEvents));

await runEntryPoint(() => program.parseAsync());
