/** A label with its amount. Other props are the Amount's. */
import { Amount } from './Amount';
import { Fact } from './Card';

export const AmountFact = ({ label, ...props }) => (
  <Fact label={label}>
    <Amount {...props} />
  </Fact>
);
