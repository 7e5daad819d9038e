/** A project name of the maximum length, 60 characters. */
export const LONGEST_NAME = 'Grandmother’s farmhouse extension with a garage and a studio';
