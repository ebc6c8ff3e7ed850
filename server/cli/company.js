import { Option } from 'commander';
import { writeAmount } from '#rules/money';
import { isSafeIssuer } from '../auth/oidc.js';
import { addCompany, changeSettings, updateCompany } from '../companies/admin.js';
import { storedSpelling } from '../sheets/saving.js';
import { forCompany, withStore } from './actions.js';

function withSettings(command, { mandatory }) {
  const basic = (flags, description) => new Option(flags, description).makeOptionMandatory(mandatory);
  return command
    .addOption(basic('--name <name>', 'the name on screens and receipts'))
    .addOption(basic('--currency <code>', 'like EUR'))
    .addOption(basic('--time-zone <zone>', 'like Europe/Madrid'))
    .option('--payment-methods <list>', 'parted by commas (a new company: cash,card)')
    .option('--printing', 'offer Print on receipts (a new company does)')
    .option('--no-printing', 'hide Print on receipts')
    .option('--variance-threshold <amount>', 'a larger cash variance needs approval (a new company: 5.00)');
}

async function list(store) {
  for (const row of await store.db.selectFrom('companies').selectAll().orderBy('id').execute()) {
    const settings = [
      `${row.currency}, ${row.timeZone}`,
      `methods ${JSON.parse(row.paymentMethods)}`,
      `printing ${row.printingEnabled ? 'on' : 'off'}`,
      `variance threshold ${writeAmount(row.varianceThreshold)}`,
      `single sign-on ${row.ssoIssuer ?? 'off'}`,
    ];
    console.log(`${row.productNumber}  ${row.name}  (${settings.join('; ')})`);
  }
}

async function setSingleSignOn({ store, company }, { issuer = null, clientId = null, off }) {
  if (!off && !(issuer && clientId)) throw new Error('Give --issuer and --client-id, or --off');
  if (!off && !isSafeIssuer(issuer)) throw new Error(`"${issuer}" is not an https:// address`);
  const ssoClientSecret = (!off && process.env.SSO_CLIENT_SECRET) || null;
  await updateCompany(store, company, { ssoIssuer: issuer, ssoClientId: clientId, ssoClientSecret });
  console.log(
    off
      ? 'Single sign-on is off.'
      : "Single sign-on is on. Its redirect address is this server's /auth/sso/callback.",
  );
}

async function retireFare({ store, company }, typed) {
  const name = (await storedSpelling(store, 'fares', 'name', company.id))(typed.trim().normalize('NFC'));
  const retired = await store.write(({ db }) =>
    db
      .updateTable('fares')
      .set({ retiredAt: Date.now() })
      .where((eb) => eb.and({ companyId: company.id, name }))
      .returning('id')
      .executeTakeFirst(),
  );
  if (!retired) throw new Error(`${company.name} has no fare named "${typed}"`);
  console.log(`${name} is no longer on sale. Its tickets stay valid.`);
}

export function addCompanyCommands(program) {
  const company = program.command('company').description('add, list and change companies');
  withSettings(company.command('add'), { mandatory: true })
    .description('add a company and print its product number')
    .option('--product-number <number>', '6 to 12 letters or digits (default: a random one)')
    .action(
      withStore(async (store, options) => console.log((await addCompany(store, options)).productNumber)),
    );
  company.command('list').description('list the companies with their settings').action(withStore(list));
  forCompany(
    withSettings(company.command('set'), { mandatory: false }).description("change a company's settings"),
    async (target, options) => {
      await changeSettings(target.store, target.company, options);
      console.log('Saved. Phones take the change when the app next opens.');
    },
  );
  forCompany(
    company
      .command('sso')
      .description('set up single sign-on by OpenID Connect; SSO_CLIENT_SECRET holds the client secret')
      .option('--issuer <url>', "the identity provider's issuer address")
      .option('--client-id <id>', 'the client registered there')
      .addOption(new Option('--off', 'turn single sign-on off').conflicts(['issuer', 'clientId'])),
    setSingleSignOn,
  );
  const fare = program.command('fare').description('retire a fare');
  forCompany(
    fare.command('retire <name>').description('take a fare off sale; importing it brings it back'),
    retireFare,
  );
}
