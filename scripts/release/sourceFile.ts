import ts from 'typescript';

export function parseSourceFile(filePath: string, text: string): ts.SourceFile {
  return ts.createSourceFile(filePath, text, ts.ScriptTarget.Latest, true);
}

export function listNodes(root: ts.Node): ts.Node[] {
  const nodes: ts.Node[] = [];
  function visitNode(node: ts.Node): void {
    nodes.push(node);
    node.forEachChild(visitNode);
  }
  visitNode(root);
  return nodes;
}

/** Returns `path:line`. */
export function formatLocation(node: ts.Node): string {
  const sourceFile = node.getSourceFile();
  const { line } = sourceFile.getLineAndCharacterOfPosition(node.getStart());
  return `${sourceFile.fileName}:${line + 1}`;
}
