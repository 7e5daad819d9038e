import type english from '../en/importer';

export default {} satisfies typeof english;
