import ts from 'typescript';
import { formatLocation, listNodes } from './sourceFile';

export interface ClassList {
  classNames: string[];
  location: string;
  /** False for a string elsewhere in the file, which may be a variant's classes or unrelated. */
  isInClassPosition: boolean;
}

/** These only mark an element for the classes of its descendants. */
const MARKER_CLASS_PATTERN = /^group(\/|$)/;

function isInClassPosition(node: ts.Node): boolean {
  const { parent } = node;
  if (ts.isJsxAttribute(parent)) {
    return /className$/i.test(parent.name.getText());
  }
  if (ts.isCallExpression(parent)) {
    return parent.expression.getText() === 'clsx';
  }
  const isResultOfParent =
    ts.isJsxExpression(parent) ||
    ts.isParenthesizedExpression(parent) ||
    ts.isArrayLiteralExpression(parent) ||
    (ts.isConditionalExpression(parent) && parent.condition !== node) ||
    (ts.isBinaryExpression(parent) && /^(&&|\|\||\?\?)$/.test(parent.operatorToken.getText()));
  return isResultOfParent && isInClassPosition(parent);
}

export function listClassLists(sourceFile: ts.SourceFile): ClassList[] {
  return listNodes(sourceFile)
    .filter(ts.isStringLiteralLike)
    .map(node => ({
      classNames: node.text.split(/\s+/).filter(name => name && !MARKER_CLASS_PATTERN.test(name)),
      location: formatLocation(node),
      isInClassPosition: isInClassPosition(node),
    }));
}

export function findUnstyledClasses(classLists: ClassList[], styledClasses: Set<string>): string[] {
  const isUtilityClass = (name: string) => name.includes('-') && styledClasses.has(name);
  return classLists
    .filter(list => list.isInClassPosition || list.classNames.some(isUtilityClass))
    .flatMap(({ classNames, location }) =>
      classNames
        .filter(name => !styledClasses.has(name))
        .map(name => `${location}: class "${name}" compiles to no native style`),
    );
}
