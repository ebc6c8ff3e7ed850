import { customers } from './customers.js';
import { drivers } from './drivers.js';
import { fares } from './fares.js';
import { missions } from './missions.js';
import { schedules } from './schedules.js';
import { services } from './services.js';
import { staff } from './staff.js';
import { vehicles } from './vehicles.js';

/**
 * What `import` takes and `export` gives back. A kind has:
 * - `columns`, and `key(row)`, by which a row is known
 * - `problemIn(row)`: `[column, cause]` for a fault that spans cells
 * - `owner`: where a record has a row for each document, the columns that those rows must share, its key first
 * - `prepare(rows, context)` for slow work, then `save(tx, rows, context)`
 * - `table`, `select(db, companyId)` and `lines(rows, context)` for the export
 */
export const importKinds = { staff, fares, services, vehicles, drivers, schedules, missions, customers };
