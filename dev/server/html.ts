export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

export function htmlPage(title: string, style: string, body: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>
  body { margin: 2rem; font: 16px/1.5 system-ui, sans-serif; color: #142024; background: #fff; }
  a { color: #0c4a56; }
  ${style}
</style>
<h1>${escapeHtml(title)}</h1>
${body}
</html>`;
}
