import {
  RawNode,
  SelectModifierNode,
  SelectQueryNode,
  type KyselyPlugin,
  type RootOperationNode,
} from 'kysely';

function addNoWait(node: RootOperationNode): RootOperationNode {
  if (RawNode.is(node) && node.sqlFragments.at(-1)?.endsWith('FOR UPDATE')) {
    return RawNode.create(['', ' NOWAIT'], [node]);
  }
  if (SelectQueryNode.is(node) && node.endModifiers?.at(-1)?.modifier === 'ForUpdate') {
    return { ...node, endModifiers: [...node.endModifiers, SelectModifierNode.create('NoWait')] };
  }
  return node;
}

/** Makes each `SELECT … FOR UPDATE` reject with a `LockUnavailableError` instead of waiting. */
export const noWaitPlugin: KyselyPlugin = {
  transformQuery: ({ node }) => addNoWait(node),
  transformResult: ({ result }) => Promise.resolve(result),
};
