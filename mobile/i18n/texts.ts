import googleEn from './parts/google.en.json';
import googlePt from './parts/google.pt-BR.json';
import metaEn from './parts/meta.en.json';
import metaPt from './parts/meta.pt-BR.json';
import screensEn from './parts/screens.en.json';
import screensPt from './parts/screens.pt-BR.json';
import shellEn from './parts/shell.en.json';
import shellPt from './parts/shell.pt-BR.json';

export const texts = {
  en: { ...shellEn, ...screensEn, ...googleEn, ...metaEn },
  'pt-BR': { ...shellPt, ...screensPt, ...googlePt, ...metaPt },
};
