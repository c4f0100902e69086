import { Failure } from '../domain/failures';
import { InputError } from '../domain/inputError';

/** The phone's share and file errors mean nothing to the user, so they get this message. */
export async function failingAs<T>(message: string, action: () => T | Promise<T>): Promise<T> {
  try {
    return await action();
  } catch (error) {
    if (error instanceof Failure || error instanceof InputError) throw error;
    throw new Failure(message);
  }
}
