// Phones have neither arrow keys nor a wheel.

export function useArrowKeys(): void {}

export function useWheelZoom(): void {}
