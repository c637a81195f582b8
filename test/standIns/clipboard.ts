export const clipboard = { text: '', refuses: false };

/** In the shape of expo-clipboard. */
export async function setStringAsync(text: string) {
  if (clipboard.refuses) throw new Error('The clipboard is unavailable');
  clipboard.text = text;
  return true;
}
