import {
  MysqlDialect,
  MysqlQueryCompiler,
  type PrimitiveValueListNode,
  type QueryCompiler,
} from 'kysely';

class EmptyListCompiler extends MysqlQueryCompiler {
  protected override visitPrimitiveValueList(node: PrimitiveValueListNode): void {
    if (node.values.length === 0) this.append('(SELECT NULL FROM DUAL WHERE FALSE)');
    else super.visitPrimitiveValueList(node);
  }
}

/**
 * Makes `IN` with an empty list match nothing, where MySQL would reject `IN ()`. Kysely's plugin
 * for this copies the tree of every query, which is too slow for the morning peak.
 */
export class EmptyListMysqlDialect extends MysqlDialect {
  override createQueryCompiler(): QueryCompiler {
    return new EmptyListCompiler();
  }
}
