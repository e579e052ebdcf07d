// Collects drizzle-kit's SQL files into one JSON module, because Metro cannot import SQL files.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const directory = 'src/database/migrations';
const migrations = readdirSync(directory)
  .filter(fileName => fileName.endsWith('.sql'))
  .sort()
  .map(fileName =>
    readFileSync(`${directory}/${fileName}`, 'utf8')
      .split('--> statement-breakpoint')
      .map(statement => statement.trim()),
  );

writeFileSync(`${directory}/migrations.json`, `${JSON.stringify(migrations, null, 2)}\n`);
