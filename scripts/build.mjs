// npm runs this after installing and before packing, which makes an install from git complete.
import { build } from './lib/build.mjs';

build('server');
build('web');
