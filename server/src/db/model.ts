import type { Model, ModelAttributes, ModelStatic, Optional, Sequelize } from 'sequelize';

/** A row together with Sequelize's instance methods. `Defaulted` names what may be left out on creation. */
export type Stored<Row extends object, Defaulted extends keyof Row = never> = Model<Row, Optional<Row, Defaulted>> &
  Row;

/** Declares a model once, and binds it to each database that it is used with: `users(db).findByPk(id)`. */
export function defineModel<Row extends object, Defaulted extends keyof Row = never>(
  tableName: string,
  attributes: ModelAttributes<Stored<Row, Defaulted>, Row>,
): (db: Sequelize) => ModelStatic<Stored<Row, Defaulted>> {
  return (db) =>
    (db.models[tableName] as ModelStatic<Stored<Row, Defaulted>> | undefined) ??
    db.define<Stored<Row, Defaulted>, Row>(tableName, attributes, { tableName, underscored: true, timestamps: false });
}
