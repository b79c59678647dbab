/** Told of each step of long work. `fraction` runs from 0 to 1 within the step. */
export type OnProgress = (step: string, fraction: number) => void;

export const unwatched: OnProgress = () => undefined;
