/** Subjects match whatever their letter case and spacing: "Maths" and " maths" share a key. */
export function subjectKey(subject: string): string {
  return subject.normalize('NFKC').replace(/\s+/g, '').toLowerCase();
}

export function isSameSubject(a: string, b: string): boolean {
  return a === b || subjectKey(a) === subjectKey(b);
}
