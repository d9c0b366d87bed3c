-- Records every committed version of a row, so that a write that is later overwritten still counts.
create table row_versions (
  sequence bigint generated always as identity primary key,
  content jsonb not null
);

create function record_row_version() returns trigger language plpgsql as $$
begin
  if new is distinct from old then
    insert into row_versions (content) values (to_jsonb(new));
  end if;
  return null;
end $$;

create trigger record_version after insert or update on meal_logs
  for each row execute function record_row_version();
create trigger record_version after insert or update on completions
  for each row execute function record_row_version();
create trigger record_version after insert or update on diary_entries
  for each row execute function record_row_version();
create trigger record_version after insert or update on messages
  for each row execute function record_row_version();

-- The undeleted rows, with the field names of the app's records.
create view live_records as
  select id, jsonb_build_object(
    'date', date, 'note', note, 'mealType', meal_type, 'calmness', calmness,
    'foods', (
      select jsonb_agg(jsonb_build_object('foodId', null, 'name', name, 'level', level))
      from meal_foods join foods on foods.id = food_id
      where meal_log_id = meal_logs.id
    )
  ) as fields
  from meal_logs where deleted_at is null
  union all
  select id, jsonb_build_object(
    'date', date, 'note', note, 'stepId', step_id, 'state', state, 'levelReached', level_reached
  )
  from completions where deleted_at is null
  union all
  select id, jsonb_build_object('date', date, 'note', note, 'score', score) from diary_entries
  union all
  select id, jsonb_build_object('body', body) from messages;
