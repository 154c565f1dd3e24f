import { emailFormSchema, extractSignInCode } from './signInInput';

test.each([
  '004217',
  '004 217',
  ' 0 0 4 2 1 7\n',
  '004-217',
  '００４２１７',
  'Valid for 10 min: 004217',
])('the code is found in %j', text => {
  expect(extractSignInCode(text)).toBe('004217');
});

test('an incomplete code keeps its digits', () => {
  expect(extractSignInCode('00a4')).toBe('004');
});

test('an address is trimmed and lower-cased', () => {
  expect(emailFormSchema.parse({ email: ' Cook@Example.com ' }).email).toBe('cook@example.com');
});

test.each(['o’neil+food@mail.example.co.uk', 'zoë@bücher.example'])('%s is accepted', email => {
  expect(emailFormSchema.safeParse({ email }).success).toBe(true);
});

test.each(['', 'cook', 'cook@example', 'cook@example,com', 'co ok@example.com', 'a@example..com'])(
  '%j is refused',
  email => {
    expect(emailFormSchema.safeParse({ email }).success).toBe(false);
  },
);
