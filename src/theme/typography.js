export const typography = {
  title: { fontSize: 32, lineHeight: 40, fontWeight: '800' },
  caption: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  control: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 18, lineHeight: 25, fontWeight: '400' },
  description: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  sectionLabel: {
    fontSize: 14,
    lineHeight: 20,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};
