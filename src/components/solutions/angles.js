export const ANGLES = ["rad", "deg"];

/** Whether the angle mode can change what one of these texts means. */
export const usesAngles = (texts) =>
  texts.some((text) => /sin|cos|tan|sec|csc|cot|°/i.test(text));
