export async function sendCalmMessage({ page, t, tapButton }, text) {
  await page.getByRole('textbox', { name: t('calm.placeholder') }).fill(text);
  await tapButton('calm.send');
}

/** Locates the text of each reply of the fake LLM client. */
export function getCalmReplies(page) {
  return page.getByText(/Sample output|サンプル出力|示例输出|Texto de ejemplo/);
}
