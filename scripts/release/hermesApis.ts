import ts from 'typescript';
import { formatLocation, listNodes } from './sourceFile';

/** Node and Chromium have these, so tests and the preview pass with code that throws on a phone. */
const MISSING_GLOBALS = new Set(['crypto', 'structuredClone', 'Buffer', 'DOMParser', 'Iterator']);
const MISSING_STATIC_MEMBERS = new Set(['Array.fromAsync', 'Map.groupBy', 'Object.groupBy']);
const MISSING_METHODS = new Set([
  'toSorted',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
  'symmetricDifference',
]);
const AVAILABLE_INTL_MEMBERS = new Set([
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
]);

function isMissingMember({ expression, name }: ts.PropertyAccessExpression): boolean {
  const objectName = expression.getText();
  return (
    MISSING_METHODS.has(name.text) ||
    MISSING_STATIC_MEMBERS.has(`${objectName}.${name.text}`) ||
    (objectName === 'Intl' && !AVAILABLE_INTL_MEMBERS.has(name.text)) ||
    (objectName === 'globalThis' && MISSING_GLOBALS.has(name.text))
  );
}

function isMissingGlobal(node: ts.Identifier): boolean {
  const { parent } = node;
  const isDereferenced =
    (ts.isPropertyAccessExpression(parent) ||
      ts.isCallExpression(parent) ||
      ts.isNewExpression(parent)) &&
    parent.expression === node;
  return isDereferenced && MISSING_GLOBALS.has(node.text);
}

export function findMissingHermesApis(sourceFile: ts.SourceFile): string[] {
  return listNodes(sourceFile)
    .filter(
      node =>
        (ts.isPropertyAccessExpression(node) && isMissingMember(node)) ||
        (ts.isIdentifier(node) && isMissingGlobal(node)),
    )
    .map(node => `${formatLocation(node)}: Hermes lacks \`${node.getText()}\``);
}
