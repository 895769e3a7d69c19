import type { Reaction } from '../../../services/api/generatedApi';

export type ReactionGroup = [Reaction, ...Reaction[]];

/** The groups are in the order of their first reaction, so a new one moves no other. */
export function groupReactions(reactions: Reaction[], field: 'emoji' | 'userId'): ReactionGroup[] {
  const groups = new Map<string, ReactionGroup>();
  for (const reaction of reactions) {
    const group = groups.get(reaction[field]);
    if (group) group.push(reaction);
    else groups.set(reaction[field], [reaction]);
  }
  return [...groups.values()];
}
