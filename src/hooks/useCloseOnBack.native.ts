/** On a phone, the modal itself takes Back. */
export function useCloseOnBack(): void {}
