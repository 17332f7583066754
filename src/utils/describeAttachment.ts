import type { Formatters } from '@/i18n/formatters';

/** Returns the file's extension and size, for example "PDF · 284 KB". */
export function describeAttachment(
  { formatByteCount }: Formatters,
  { name, size }: { name: string; size: number },
): string {
  const extension = /\.([a-z0-9]{1,5})$/i.exec(name)?.[1]?.toUpperCase();
  return [extension, formatByteCount(size)].filter(Boolean).join(' · ');
}
