/** Voltra hands its text to SwiftUI as Markdown, which would draw "M*A*S*H" with an italic A. */
export function escapeMarkdown(text: string): string {
  return text.replace(/[\\*_~`[]/g, '\\$&');
}
