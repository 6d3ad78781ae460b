import { mapValues, snakeCase } from 'lodash-es';
import type { Attributes, Model, ModelAttributes, ModelStatic, Optional, Sequelize } from 'sequelize';
import { Column } from './column';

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

export const ALL_MODELS: ((db: Sequelize) => ModelStatic<Model>)[] = [];

export function defineModel<Of extends Columns>(tableName: string, columns: Of): Table<ValuesOf<Of>, DefaultedOf<Of>>;
export function defineModel<Row extends object, Defaulted extends keyof Row = never>(
  tableName: string,
  columns: ModelAttributes<Stored<Row, Defaulted>, Row>,
): Table<Row, Defaulted>;
export function defineModel(tableName: string, columns: object): unknown {
  const attributes = (): ModelAttributes =>
    mapValues(columns, (each: unknown) => (each instanceof Column ? { ...each.attribute } : each)) as ModelAttributes;
  const modelOn = (db: Sequelize): ModelStatic<Model> =>
    db.models[tableName] ?? db.define(tableName, attributes(), { tableName, underscored: true, timestamps: false });
  ALL_MODELS.push(modelOn);
  const named = Object.keys(columns).map((field) => `${tableName}.${snakeCase(field)} as "${field}"`);
  return Object.assign(modelOn, { columns: named.join() });
}
