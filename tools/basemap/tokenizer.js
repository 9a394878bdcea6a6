import { promisify } from 'node:util';
import kuromoji from 'kuromoji';

const builder = kuromoji.builder({ dicPath: `${import.meta.dirname}/node_modules/kuromoji/dict` });

export const tokenizer = await promisify(builder.build.bind(builder))();
