import { buildReader } from '../../../scripts/buildServer';

export default buildReader;
