export interface TemplateTables {
  templates: {
    userId: string;
    id: string;
    sealedName: string;
    sealedContent: string;
    createdAt: string;
  };
}
