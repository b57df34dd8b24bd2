import {createContext, useContext, type Context} from 'react';

/** Returns a context and a hook that throws when it is called outside the context's provider. */
export function createRequiredContext<Value>(
  contextName: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`Context has no provider: contextName=${contextName}`);
    }
    return value;
  }

  return [context, useRequiredContext];
}
