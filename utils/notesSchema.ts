import Joi from 'joi';

const MAX_NOTES_LENGTH = 50_000;

/** Yields an empty string when there are no notes. */
export function allowNotes(): Joi.StringSchema {
  return Joi.string().trim().max(MAX_NOTES_LENGTH).allow('');
}

export const notesSchema = Joi.object({ notes: allowNotes() });
