import { type Command, program } from "commander";
import { config } from "dotenv";
import { DrizzleQueryError } from "drizzle-orm";
import { migrateDatabase } from "../db/migrate";
import { readDatabaseUrl } from "../settings";
import { parseDueDate, parseMonth, parseReference, parseWorkbookName } from "./arguments";
import { monthOf } from "./export/month";
import { importHeadsets, type HeadsetsOptions } from "./import-headsets";
import { importShipment, type ShipmentOptions } from "./import-shipment";
import { recheck } from "./recheck";
import { runCommand, type CommandOptions, type Job, withStore } from "./run-command";

function fail(error: unknown): void {
  // A failed query's own message lists every value sent, and the database's reason is its cause.
  const reason = error instanceof DrizzleQueryError ? error.cause : error;

  console.error(reason instanceof Error ? reason.message : reason);
  process.exitCode = 1;
}

async function runImport(options: CommandOptions, job: Job): Promise<void> {
  try {
    const lines = await runCommand(readDatabaseUrl(process.env), options, job);
    console.log(lines.join("\n"));
  } catch (error) {
    fail(error);
    console.error("Nothing was imported.");
  }
}

function importCommand(name: string): Command {
  return program
    .command(name)
    .argument("<file>", "an .xlsx, .csv or text list of serials")
    .option("--column <name>", "the heading or letter of the column that holds the serials")
    .option("--dry-run", "show what would happen, and save nothing");
}

program.name("npm run ops --").description("Works on the database that DATABASE_URL names.");

program
  .command("migrate")
  .description("bring the database up to date")
  .action(async () => {
    await migrateDatabase(readDatabaseUrl(process.env));
    console.log("The database is up to date.");
  });

importCommand("import-shipment")
  .description("expect a shipment from a supplier's list, with a task for the site's keepers")
  .requiredOption("--reference <ref>", "what keepers will know the shipment by", parseReference)
  .requiredOption("--site <name>", "the warehouse that will receive it")
  .option("--due <date>", "the day that it is due, such as 2027-03-15", parseDueDate)
  .action((file: string, options: CommandOptions & ShipmentOptions) =>
    runImport(options, tx => importShipment(tx, file, options)),
  );

importCommand("import-headsets")
  .description("record headsets that the company already owns")
  .option("--site <name>", "the site that holds them all, if no column is headed Site or Location")
  .action((file: string, options: CommandOptions & HeadsetsOptions) =>
    runImport(options, tx => importHeadsets(tx, file, options)),
  );

program
  .command("recheck")
  .description("replay every headset's history, and mend each holder that differs")
  .option("--dry-run", "show what would happen, and save nothing")
  .action(async (options: CommandOptions) => {
    const lines = await withStore(readDatabaseUrl(process.env), store => recheck(store, options));
    console.log(lines.join("\n"));
  });

program
  .command("export")
  .description("write a workbook of stock and loans, and of a month's moves, damage and losses")
  .argument("<file>", "the .xlsx file to write", parseWorkbookName)
  .option("--month <month>", "such as 2027-03; this month if left out", parseMonth)
  .action(async (file: string, options: { month?: Date }) => {
    // Its library takes half a second to load, which no other command should wait for.
    const { exportWorkbook } = await import("./export/export-workbook");
    const month = monthOf(options.month ?? new Date());
    const lines = await withStore(readDatabaseUrl(process.env), store =>
      exportWorkbook(store, file, month),
    );
    console.log(lines.join("\n"));
  });

config({ quiet: true });
await program.parseAsync().catch(fail);
