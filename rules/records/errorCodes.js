/**
 * Every reason for a refusal, with its HTTP status and a plain message for programs. The app words each one
 * by its code. `amounts` names the details that are money, which it formats first.
 */

const reason = (status, message, amounts = []) => ({ status, message, amounts });
const broken = (message, amounts) => reason(422, message, amounts);

export const ERRORS = {
  required: broken('This value is required.'),
  invalid: broken('This value is not valid.'),
  too_long: broken('This text is too long.'),
  too_short: broken('This text is too short.'),
  too_many: broken('This list has too many entries.'),
  listed_twice: broken('The same entry is listed twice.'),
  out_of_range: broken('This number is out of range.'),
  not_whole: broken('This must be a whole number.'),
  too_many_decimals: broken('This number has too many decimals.'),
  amount_invalid: broken('An amount is a number or a decimal string such as "1234.50".'),
  amount_negative: broken('An amount cannot be negative.'),
  amount_too_large: broken('This amount is too large.', ['max']),
  totals_too_large: broken('A total would become too large.', ['max']),
  hours_out_of_range: broken('Hours must be above 0 and at most 24.'),
  date_invalid: broken('A date is a real calendar day, written YYYY-MM-DD.'),
  date_out_of_range: broken('This date is out of range.'),
  date_in_future: broken('This date is in the future.'),
  end_before_start: broken('The planned end is before the start.'),
  email_invalid: broken('This is not an email address.'),
  code_incomplete: broken('A code has six characters.'),
  unreadable_request: broken('The request could not be read.'),

  not_signed_in: reason(401, 'Sign in first.'),
  wrong_password: reason(401, 'The email or the password is wrong.'),
  wrong_code: reason(401, 'The code is wrong or has expired.'),
  email_taken: broken('This email address already has an account.'),
  no_account: broken('No account has this email address.'),

  forbidden: reason(403, 'Your role does not allow this.'),
  not_author: reason(403, 'Only its author or the owner can change this record.'),
  others_records: reason(403, 'Only the owner can delete a project that holds others’ records.'),
  not_assigned: reason(403, 'You are not assigned to this project.'),
  no_company: reason(403, 'You are not a member of a company.'),
  new_companies_closed: reason(
    403,
    'This server takes no more companies. Ask the owner for an invite. Whoever runs the server can set NEW_COMPANIES=open.',
  ),
  id_taken: reason(403, 'This id belongs to another record.'),
  not_found: reason(404, 'There is no such record.'),
  stale_edit: reason(409, 'The record has been changed since this edit was made.'),
  invoice_repeated: reason(409, 'An expense has this supplier and invoice number.', ['amount']),
  hours_repeated: reason(409, 'A worker already has hours on this day, or would pass 24.'),
  deleted: reason(410, 'This record has been deleted.'),

  confirmation_needed: reason(403, 'Give the current password, or a code from POST /me/code.'),
  wrong_current_password: reason(403, 'The current password is wrong.'),
  wrong_confirmation_code: reason(403, 'The code is wrong or has expired.'),
  password_needed: broken('Set a password before changing the email address.'),
  claim_needed: reason(403, 'First say whether this account is yours, with POST /me/claim.'),
  already_claimed: broken('This account has already been claimed.'),

  already_member: broken('A user can belong to only one company.'),
  invite_invalid: broken('The invite code is unknown, used or expired.'),
  owner_stays: broken('The owner cannot be removed or given another role.'),
  members_remain: broken('Remove the other members before deleting the owner’s account.'),
  name_mismatch: broken('Confirm by giving the exact name.'),
  currency_locked: broken('The currency is locked, because money has been recorded in it.'),
  currency_changed: broken('These costs were typed in a currency that is not the company’s.'),

  unknown_stage: broken('This project has no such stage.'),
  unknown_member: broken('The company has no such member.'),
  unknown_attachment: broken('No such file has been uploaded.'),
  project_fixed: broken('This record cannot move to another project.'),
  too_many_stages: broken('The project has reached its limit of stages.'),
  stage_finalized: broken('The stage is finalized.'),
  stage_has_records: broken('A stage that has records cannot be deleted.'),
  stage_fixed: broken('A change order cannot move to another stage.'),
  unknown_commitment: broken('This stage has no such order.'),
  commitment_has_bills: broken('An order that has bills cannot move to another stage.'),
  change_below_zero: broken('With its change orders, a contract value or a budget would fall below 0.'),
  change_below_billed: broken('The stage would be worth less than has been billed for it.', ['billed']),
  already_converted: broken('This cost line has already been turned into an expense.'),
  invoice_over_contract: broken('The invoice would pass the stage’s contract value.', ['max']),
  invoice_over_unbilled: broken('The invoice is larger than the unbilled work.', ['max']),
  invoice_over_both: broken('The invoice passes the unbilled work and the contract.', ['max', 'contractMax']),
  invoice_empty: broken('Only a draft can be for 0.00.'),
  invoice_number_taken: broken('Another invoice has this number.'),

  file_unsupported: broken('A file must be a whole JPEG, PNG, WebP, HEIC, PDF or XML document.'),
  file_too_large: reason(413, 'The file is too large.'),
  picture_too_large: reason(413, 'The picture has too many pixels.'),
  picture_too_heavy: reason(
    413,
    'A picture of this kind and size takes too much memory to open. Save it smaller, or as a baseline JPEG.',
  ),
  request_too_large: reason(413, 'The request is too large.'),
  too_many_guesses: reason(429, 'Too many attempts. Try again later.'),
  email_codes_paused: reason(429, 'Too many wrong codes for this address this week. Use the password.'),
  invite_codes_paused: reason(
    429,
    'Too many wrong invite codes today. A code works only for the invited address.',
  ),
  too_many_requests: reason(429, 'Too many requests. Try again in a minute.'),
  storage_failing: reason(503, 'The server cannot store records. Its log has the cause.'),
  storage_full: reason(507, 'The server has no room for more files.'),
  server_error: reason(500, 'The server could not complete the request.'),
};

export const ERROR_CODES = Object.keys(ERRORS);
