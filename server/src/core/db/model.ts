import { snakeCase } from 'lodash-es';
import type { Model, ModelAttributes, ModelStatic, Optional, Sequelize } from 'sequelize';

/** A row together with Sequelize's instance methods. `Defaulted` names what may be left out on creation. */
export type Stored<Row extends object, Defaulted extends keyof Row = never> = Model<Row, Optional<Row, Defaulted>> &
  Row;

/** Gives a table's model on any database: `users(db).findByPk(id)`. */
export interface Table<Row extends object, Defaulted extends keyof Row = never> {
  (db: Sequelize): ModelStatic<Stored<Row, Defaulted>>;
  /** Every column under its field's name, for SQL: `select ${users.columns} from users`. */
  columns: string;
}

export function defineModel<Row extends object, Defaulted extends keyof Row = never>(
  tableName: string,
  attributes: ModelAttributes<Stored<Row, Defaulted>, Row>,
): Table<Row, Defaulted> {
  const modelOn = (db: Sequelize): ModelStatic<Stored<Row, Defaulted>> =>
    (db.models[tableName] as ModelStatic<Stored<Row, Defaulted>> | undefined) ??
    db.define<Stored<Row, Defaulted>, Row>(tableName, attributes, { tableName, underscored: true, timestamps: false });
  const columns = Object.keys(attributes).map((field) => `${tableName}.${snakeCase(field)} as "${field}"`);
  return Object.assign(modelOn, { columns: columns.join() });
}
