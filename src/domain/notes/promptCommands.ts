import { getExistingBook } from '../books/bookCommands';
import type { CommandContext } from '../CommandContext';
import { canManage } from '../permissions';
import { deleteRecord, putRecord, type Change } from '../records/Change';
import { assertRule } from '../UserFacingError';
import { createTextSchema, parseInput } from '../validation';
import type { Prompt } from './selectNotes';

export const MAX_PROMPT_LENGTH = 500;

export const promptTextSchema = createTextSchema(MAX_PROMPT_LENGTH, 'Write your prompt first');

function getManagedPrompt(context: CommandContext, bookId: string, promptId: string): Prompt {
  const prompt = context.records.prompt.get(bookId)?.get(promptId);
  assertRule(prompt, 'This prompt was deleted');
  assertRule(canManage(context, prompt.authorId), 'You can only change your own prompts');
  return prompt;
}

export function createPrompt(
  { records, userId, now }: CommandContext,
  bookId: string,
  promptId: string,
  input: string,
): Change[] {
  getExistingBook(records, bookId);
  const text = parseInput(promptTextSchema, input);
  return [putRecord('prompt', { id: promptId, bookId, authorId: userId, text, createdAt: now })];
}

export function updatePrompt(
  context: CommandContext,
  bookId: string,
  promptId: string,
  input: string,
): Change[] {
  const text = parseInput(promptTextSchema, input);
  return [putRecord('prompt', { ...getManagedPrompt(context, bookId, promptId), text })];
}

export function deletePrompt(context: CommandContext, bookId: string, promptId: string): Change[] {
  return [deleteRecord('prompt', getManagedPrompt(context, bookId, promptId))];
}

export function reorderPrompts(
  { records }: CommandContext,
  bookId: string,
  promptIds: string[],
): Change[] {
  getExistingBook(records, bookId);
  return [putRecord('promptOrder', { ...records.promptOrder.get(bookId), bookId, promptIds })];
}
