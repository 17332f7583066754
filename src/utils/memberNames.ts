interface NamedMember {
  displayName?: string;
  email: string;
}

export function getMemberName({ displayName, email }: NamedMember): string {
  return displayName || email;
}

export function getFirstName(member: NamedMember): string {
  return getMemberName(member).replace(/\s.*/s, '');
}
