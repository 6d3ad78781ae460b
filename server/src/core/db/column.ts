import { DataTypes, type ModelAttributeColumnOptions } from 'sequelize';

/** A Sequelize attribute that also knows the type of its values, so that a row's type follows from its model. */
export class Column<Value, HasDefault extends boolean = false> {
  declare readonly types: { value: Value; hasDefault: HasDefault };

  constructor(readonly attribute: ModelAttributeColumnOptions & { isTimer?: boolean }) {}

  /** Narrows the values' type, as for an enum or a JSON document. */
  of<Narrow extends Value>(): Column<Narrow, HasDefault> {
    return new Column(this.attribute);
  }

  key(): Column<Value, HasDefault> {
    return new Column({ ...this.attribute, primaryKey: true });
  }

  /** For a column whose name is not its field's in snake case. */
  named(field: string): Column<Value, HasDefault> {
    return new Column({ ...this.attribute, field });
  }

  nullable(): Column<Value | null, HasDefault> {
    return new Column({ ...this.attribute, allowNull: true });
  }

  default(defaultValue: Value | (() => Value)): Column<Value, true> {
    return new Column({ ...this.attribute, defaultValue });
  }
}

export const column = {
  randomId: new Column<string, true>({ type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 }),
  serialId: new Column<number, true>({ type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true }),
  uuid: new Column<string>({ type: DataTypes.UUID }),
  uuids: new Column<string[]>({ type: DataTypes.ARRAY(DataTypes.UUID) }),
  text: new Column<string>({ type: DataTypes.TEXT }),
  texts: new Column<string[]>({ type: DataTypes.ARRAY(DataTypes.TEXT) }),
  boolean: new Column<boolean>({ type: DataTypes.BOOLEAN }),
  smallint: new Column<number>({ type: DataTypes.SMALLINT }),
  integer: new Column<number>({ type: DataTypes.INTEGER }),
  integers: new Column<number[]>({ type: DataTypes.ARRAY(DataTypes.INTEGER) }),
  bigint: new Column<number>({ type: DataTypes.BIGINT }),
  real: new Column<number>({ type: DataTypes.REAL }),
  double: new Column<number>({ type: DataTypes.DOUBLE }),
  /** Written as a number, and read as text. */
  numeric: new Column<number | string>({ type: DataTypes.DECIMAL }),
  timestamp: new Column<Date>({ type: DataTypes.DATE }),
  /** A timestamp that decides when work is next done. It moves back with a clock that is put back. */
  timer: new Column<Date>({ type: DataTypes.DATE, isTimer: true }),
  day: new Column<string>({ type: DataTypes.DATEONLY }),
  inet: new Column<string>({ type: DataTypes.INET }),
  cidr: new Column<string>({ type: DataTypes.CIDR }),
  bytes: new Column<Buffer>({ type: DataTypes.BLOB }),
  json: new Column<unknown>({ type: DataTypes.JSON }),
  jsonb: new Column<unknown>({ type: DataTypes.JSONB }),
};
