import { map, mapValues, snakeCase } from 'lodash-es';
import type { Attributes, FindOptions, Model, ModelAttributes, ModelStatic, Optional, Sequelize } from 'sequelize';
import type { Column } from './column';

/** A row together with Sequelize's instance methods. `Defaulted` names what may be left out on creation. */
export type Stored<Row extends object, Defaulted extends keyof Row = never> = Model<Row, Optional<Row, Defaulted>> &
  Row;

/** Gives a table's model on any database: `users(db).findByPk(id)`. */
export interface Table<Row extends object, Defaulted extends keyof Row = never> {
  (db: Sequelize): ModelStatic<Stored<Row, Defaulted>>;
  /** Every column under its field's name, for SQL: `select ${users.columns} from users`. */
  columns: string;
}

export type RowOf<Of extends (db: Sequelize) => ModelStatic<Model>> = Attributes<InstanceType<ReturnType<Of>>>;

type Columns = Record<string, Pick<Column<unknown, boolean>, 'types' | 'attribute'>>;
export type ValuesOf<Of extends Columns> = { [Field in keyof Of]: Of[Field]['types']['value'] };
type DefaultedOf<Of extends Columns> = {
  [Field in keyof Of]: Of[Field]['types']['hasDefault'] extends true ? Field : never;
}[keyof Of];

/** Every model that has been defined, for work that concerns all tables. */
export const ALL_MODELS: ((db: Sequelize) => ModelStatic<Model>)[] = [];

/** Given a key's first column, `findOne` sets no limit. That column is mostly the domain, so it would load all its rows. */
function limitToOne(options: FindOptions): void {
  if (options.plain) options.limit ??= 1;
}

export function defineModel<Of extends Columns>(tableName: string, columns: Of): Table<ValuesOf<Of>, DefaultedOf<Of>> {
  type Defined = ModelStatic<Stored<ValuesOf<Of>, DefaultedOf<Of>>>;
  // Sequelize writes to the attributes that it is given, so each database gets copies.
  const attributes = (): ModelAttributes => mapValues(columns, ({ attribute }) => ({ ...attribute }));
  const options = { tableName, underscored: true, timestamps: false };
  const modelOn = (db: Sequelize): Defined =>
    (db.models[tableName] ??
      db.define(tableName, attributes(), { ...options, hooks: { beforeFind: limitToOne } })) as Defined;
  ALL_MODELS.push(modelOn);
  const named = map(
    columns,
    ({ attribute }, field) => `${tableName}.${attribute.field ?? snakeCase(field)} as "${field}"`,
  );
  return Object.assign(modelOn, { columns: named.join() });
}
