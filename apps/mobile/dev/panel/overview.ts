/** The response of `GET /dev/overview`, which only the development server has. */
export interface Overview {
  logins: { email: string; displayName: string; description: string }[];
  password: string;
  inboxUrl: string;
  invites: { groupName: string; code: string }[];
  sampleLinks: { title: string; text: string }[];
}
