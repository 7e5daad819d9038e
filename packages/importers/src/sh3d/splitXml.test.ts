import { splitXml } from './splitXml';

const ROOT_START_TAG = `<home name='Loft'>`;

function splitAfterFirstChild(children: string) {
  const parts = splitXml(`${ROOT_START_TAG}${children}</home>`, 'home', ROOT_START_TAG.length + 1);
  return [...parts].map(({ document }) => document);
}

it.each([
  ['an empty element', '<wall/>'],
  ['nested elements', '<room><point/><point></point></room>'],
  ['an attribute value that contains />', `<room name='a/>"b' id="c/>'d"></room>`],
  ['a comment that contains a tag', '<room><!-- </room> --></room>'],
  ['character data that contains a tag', '<text><![CDATA[</text>]]></text>'],
])('splits after %s', (_, child) => {
  expect(splitAfterFirstChild(`${child}<level/>`)).toEqual([
    `${ROOT_START_TAG}${child}</home>`,
    '<home><level/></home>',
  ]);
});
