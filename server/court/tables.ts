export interface CourtTables {
  /** Reviewers and grants carry the court's name, which never changes. */
  courts: { id: string; name: string; createdAt: string };
}
