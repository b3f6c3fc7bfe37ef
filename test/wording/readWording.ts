/** Finds everything in a source file that could be put before a user. */
import ts from 'typescript'

export interface Wording {
  line: number
  text: string
}

/** Stands for a value that is filled in. As a number, it makes "behind …" no place. */
const FILLED_IN = '3'

const FIREBASE_ERROR_CODE = /^(auth|functions)\/[a-z-]+$/

/** Module names, patterns, and the other names by which search finds a task. */
function isNeverShown(node: ts.Node): boolean {
  if (ts.isPropertyAssignment(node)) return node.name.getText() === 'alsoCalled'
  if (ts.isNewExpression(node)) return node.expression.getText() === 'RegExp'
  return ts.isImportDeclaration(node) || ts.isExportDeclaration(node)
}

function textOf(node: ts.Node): string | undefined {
  if (ts.isStringLiteralLike(node))
    return FIREBASE_ERROR_CODE.test(node.text) ? undefined : node.text
  if (ts.isJsxText(node)) return node.text
  if (!ts.isTemplateExpression(node)) return undefined
  return [node.head.text, ...node.templateSpans.map((span) => span.literal.text)].join(FILLED_IN)
}

/** The file's name says whether it is TypeScript, TSX or JSON. */
export function readWording(fileName: string, source: string): Wording[] {
  const file = ts.createSourceFile(fileName, source, ts.ScriptTarget.Latest, true)
  const found: Wording[] = []
  function visit(node: ts.Node): void {
    if (isNeverShown(node)) return
    const text = textOf(node)?.replace(/\s+/g, ' ').trim()
    if (text)
      found.push({ line: file.getLineAndCharacterOfPosition(node.getStart()).line + 1, text })
    ts.forEachChild(node, visit)
  }
  visit(file)
  return found
}
