export type Feedback = 'select' | 'success';

/** Browsers have no light feedback, only a motor buzz, so the web app stays still. */
export function feel(_feedback: Feedback): void {}
