import type { ServerContext } from '@balam/server/infrastructure/context';
import type { Simulator } from './simulator.ts';
import type { CardTap } from './terminals.ts';

export interface ActionInput {
  simulator: Simulator;
  context: ServerContext;
  tap: CardTap;
  menuItemId: string;
}

/** A button in a child's section of the simulator's page. */
export interface ChildAction {
  label: string;
  run: (input: ActionInput) => Promise<void>;
}
