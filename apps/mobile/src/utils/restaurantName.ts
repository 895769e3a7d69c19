/** Returns the name followed by the branch, which tells the restaurants of a chain apart. */
export function getFullName({ name, branch }: { name: string; branch?: string | null }): string {
  return branch && !name.includes(branch) ? `${name} ${branch}` : name;
}
