export interface OrganisationSheetProps {
  organisationId: string;
  onClose(): void;
}
