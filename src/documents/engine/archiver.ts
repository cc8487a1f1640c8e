// Copying stored files is far quicker than sending them to the web view and back as text.
export { unzip, zip } from '@giaplai/client/evidence/zip';
