import { packMessages } from '../../../src/reports/radio/packMessages';

const createFact = (text: string) => ({ label: '', subject: 'Notes', text });

it("fills a message that ends in the provider's own ellipsis", () => {
  const longText = 'x'.repeat(130);
  const facts = [
    createFact('Waiting for rope ...'),
    createFact(longText),
    { ...createFact('Bees'), isMovable: true },
  ];

  expect(packMessages(facts, 'Pt7')).toEqual(['Waiting for rope ... Bees', longText]);
});
