/** Animation durations in milliseconds. */
export const durations = { press: 90, fast: 150, pop: 200, push: 250, pulse: 800 } as const;

export const pressScales = { control: 0.96, row: 0.985 } as const;
