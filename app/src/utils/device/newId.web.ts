// crypto.randomUUID() is missing on a plain-HTTP address in a home network.
export { v4 as newId } from 'uuid';
