import { Refusal } from '@meal-decider/core/common/refusal';

export const tooLarge = (message: string): Refusal => new Refusal(413, 'import_too_large', message);

export const damaged = (problem: string): Refusal =>
  new Refusal(422, 'import_damaged', `${problem} Download your data again, and import that file.`);

export const foreign = (problem: string): Refusal =>
  new Refusal(422, 'import_foreign', `${problem} Choose the zip that Download gave you.`);
