CREATE TABLE "access_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"access_point_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"outcome" text NOT NULL,
	"user_id" uuid NOT NULL,
	"household_id" uuid,
	"grant_id" uuid
);
--> statement-breakpoint
CREATE TABLE "access_grants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"holder_type" text NOT NULL,
	"holder_name" text NOT NULL,
	"host_user_id" uuid NOT NULL,
	"household_id" uuid NOT NULL,
	"access_point_ids" uuid[] NOT NULL,
	"from" timestamp with time zone NOT NULL,
	"to" timestamp with time zone NOT NULL,
	"code" text NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"arrived_at" timestamp with time zone,
	"guest_phone" text,
	"single_entry" boolean DEFAULT false NOT NULL,
	"entry_id" uuid,
	"schedule" jsonb,
	"card_number" text,
	CONSTRAINT "access_grants_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "access_points" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"floor" integer,
	"common" boolean NOT NULL,
	"for_guests" boolean NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "access_points_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "gate_devices" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"access_point_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "session_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"access_hash" text NOT NULL,
	"access_expires_at" timestamp with time zone NOT NULL,
	"refresh_hash" text NOT NULL,
	"parent_id" uuid,
	"spent_at" timestamp with time zone,
	CONSTRAINT "session_tokens_accessHash_unique" UNIQUE("access_hash"),
	CONSTRAINT "session_tokens_refreshHash_unique" UNIQUE("refresh_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"target" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"expires_at" timestamp with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "building" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"locale" text NOT NULL,
	"phone_country" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"desk_phone" text NOT NULL,
	"is_demo" boolean NOT NULL,
	"secret" text NOT NULL,
	CONSTRAINT "one_building" CHECK ("building"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "units" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" text NOT NULL,
	"floor" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"caller_id" uuid NOT NULL,
	"callee_id" uuid,
	"answerer_id" uuid,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "polls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"question" text NOT NULL,
	"options" text[] NOT NULL,
	"closes_at" timestamp with time zone NOT NULL,
	"tenants_may_vote" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "post_reports" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "post_reports_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"topic" text DEFAULT 'notice' NOT NULL,
	"author_id" uuid,
	"thread_id" uuid,
	"title" text DEFAULT '' NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"active_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"poll_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"option_index" integer NOT NULL,
	CONSTRAINT "votes_poll_id_unit_id_pk" PRIMARY KEY("poll_id","unit_id")
);
--> statement-breakpoint
CREATE TABLE "concierge_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"household_id" uuid NOT NULL,
	"title" text NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"status" text NOT NULL,
	"staff_reason" text
);
--> statement-breakpoint
CREATE TABLE "crash_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"message" text NOT NULL,
	"stack" text NOT NULL,
	"platform" text NOT NULL,
	"app_version" text NOT NULL,
	"fatal" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "menu_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"venue_id" uuid NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"section" text NOT NULL,
	"price" integer NOT NULL,
	"contains" text[] DEFAULT '{}' NOT NULL,
	"available" boolean DEFAULT true NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"household_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"venue_name" text NOT NULL,
	"title" text NOT NULL,
	"mode" text NOT NULL,
	"for_time" timestamp with time zone NOT NULL,
	"lines" jsonb NOT NULL,
	"main_item_id" uuid NOT NULL,
	"delivery_fee" integer NOT NULL,
	"total" integer NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"status" text NOT NULL,
	"payment" text NOT NULL,
	"pay_by" timestamp with time zone,
	"charging_until" timestamp with time zone,
	"unanswered_charges" integer DEFAULT 0 NOT NULL,
	"cancel_reason" text
);
--> statement-breakpoint
CREATE TABLE "venues" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"open_hour" integer NOT NULL,
	"close_hour" integer NOT NULL,
	"delivery_fee" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"version" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"spots" integer NOT NULL,
	"status" text NOT NULL,
	"end" timestamp with time zone NOT NULL,
	"remind_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "event_bookings_eventId_userId_unique" UNIQUE("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"kind" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"place" text DEFAULT '' NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"end" timestamp with time zone NOT NULL,
	"capacity" integer NOT NULL,
	"booked" integer DEFAULT 0 NOT NULL,
	"cancel_reason" text,
	"current" boolean DEFAULT true NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "events_within_capacity" CHECK ("events"."booked" between 0 and "events"."capacity")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"from_user_id" uuid NOT NULL,
	"to_user_id" uuid NOT NULL,
	"state" text DEFAULT 'sent' NOT NULL,
	CONSTRAINT "invites_eventId_toUserId_unique" UNIQUE("event_id","to_user_id")
);
--> statement-breakpoint
CREATE TABLE "diary_changes" (
	"item_id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"previous_start" timestamp with time zone NOT NULL,
	"reason" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recommendations" (
	"user_id" uuid NOT NULL,
	"ref_type" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"score" double precision DEFAULT 0 NOT NULL,
	"history" jsonb,
	"dismissed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "recommendations_user_id_ref_id_pk" PRIMARY KEY("user_id","ref_id")
);
--> statement-breakpoint
CREATE TABLE "household_invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"entry_id" uuid NOT NULL,
	"target" text NOT NULL,
	"invited_by" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "household_invitations_entryId_unique" UNIQUE("entry_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_id_pk" PRIMARY KEY("user_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"other_id" uuid,
	"user_read_at" timestamp with time zone,
	"other_read_at" timestamp with time zone,
	"last_at" timestamp with time zone NOT NULL,
	CONSTRAINT "conversations_userId_otherId_unique" UNIQUE NULLS NOT DISTINCT("user_id","other_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"side" text NOT NULL,
	"kind" text DEFAULT 'text' NOT NULL,
	"body" text NOT NULL,
	"client_key" text,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"device_token" text PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"session_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"link" text NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parcel_photos" (
	"parcel_id" uuid PRIMARY KEY NOT NULL,
	"media_type" text NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parcels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"household_id" uuid NOT NULL,
	"carrier" text NOT NULL,
	"addressee" text DEFAULT '' NOT NULL,
	"instructions" text DEFAULT '' NOT NULL,
	"shelf" text DEFAULT '' NOT NULL,
	"status" text NOT NULL,
	"handling" text DEFAULT 'none' NOT NULL,
	"handling_status" text,
	"expected_on" date,
	"start" timestamp with time zone NOT NULL,
	"end" timestamp with time zone,
	"collected_at" timestamp with time zone,
	"collected_by" text,
	"has_photo" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "charges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"household_id" uuid NOT NULL,
	"user_id" uuid,
	"description" text NOT NULL,
	"amount" integer NOT NULL,
	"reference" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "charges_reference_unique" UNIQUE("reference")
);
--> statement-breakpoint
CREATE TABLE "household_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"household_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"birth_year" integer,
	"user_id" uuid,
	"may_issue_keycards" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "households" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"unit_id" uuid NOT NULL,
	"lives_elsewhere" boolean DEFAULT false NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" uuid DEFAULT gen_random_uuid() NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"email" text,
	"phone" text,
	"household_id" uuid,
	"requested_unit" text,
	"dietary_tags" text[] DEFAULT '{}' NOT NULL,
	"permissions" text[] DEFAULT '{}' NOT NULL,
	"muted_topics" text[] DEFAULT '{}' NOT NULL,
	"in_directory" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"result" json,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"payload" jsonb NOT NULL,
	"run_at" timestamp with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"task_id" uuid PRIMARY KEY NOT NULL,
	"assignee_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "series" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	"freq" text NOT NULL,
	"until" date NOT NULL,
	"first_start" timestamp with time zone NOT NULL,
	"skipped" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"renewed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"service_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"household_id" uuid NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"end" timestamp with time zone NOT NULL,
	"price" integer NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"entry_id" uuid,
	"series_id" uuid,
	"status" text NOT NULL,
	"restores_to" text,
	"staff_reason" text,
	"remind_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "services" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"icon" text NOT NULL,
	"duration_min" integer NOT NULL,
	"price" integer NOT NULL,
	"open_hour" integer NOT NULL,
	"close_hour" integer NOT NULL,
	"jobs_per_slot" integer NOT NULL,
	"for_kind" text,
	"for_species" text,
	"active" boolean DEFAULT true NOT NULL,
	"version" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "amenities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"icon" text NOT NULL,
	"type" text NOT NULL,
	"capacity" integer NOT NULL,
	"open_hour" integer NOT NULL,
	"close_hour" integer NOT NULL,
	"slot_min" integer NOT NULL,
	"catering" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"version" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"amenity_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"household_id" uuid NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"end" timestamp with time zone NOT NULL,
	"seats" integer[] DEFAULT '{}' NOT NULL,
	"catering_items" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"status" text NOT NULL,
	"hold_until" timestamp with time zone,
	"restorable" boolean DEFAULT false NOT NULL,
	"staff_reason" text,
	"remind_at" timestamp with time zone,
	"catering_due" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transit_calendar" (
	"service_id" text PRIMARY KEY NOT NULL,
	"weekdays" integer[] NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transit_departures" (
	"stop_id" text NOT NULL,
	"hour" integer NOT NULL,
	"seconds" integer[] NOT NULL,
	"run_ids" integer[] NOT NULL,
	"headsigns" text[] NOT NULL,
	CONSTRAINT "transit_departures_stop_id_hour_pk" PRIMARY KEY("stop_id","hour")
);
--> statement-breakpoint
CREATE TABLE "transit_exceptions" (
	"service_id" text NOT NULL,
	"date" date NOT NULL,
	"is_running" boolean NOT NULL,
	CONSTRAINT "transit_exceptions_service_id_date_pk" PRIMARY KEY("service_id","date")
);
--> statement-breakpoint
CREATE TABLE "transit_feed" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"digest" text NOT NULL,
	"time_zone" text NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date NOT NULL,
	"last_second" integer NOT NULL,
	CONSTRAINT "one_transit_feed" CHECK ("transit_feed"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "transit_runs" (
	"id" integer PRIMARY KEY NOT NULL,
	"trip_id" text NOT NULL,
	"service_id" text NOT NULL,
	"route" text NOT NULL,
	"headsign" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transit_stops" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "valet_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"household_id" uuid NOT NULL,
	"vehicle_entry_id" uuid,
	"vehicle_name" text NOT NULL,
	"plate" text DEFAULT '' NOT NULL,
	"pickup_point" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"status" text NOT NULL,
	"ready_at" timestamp with time zone,
	"staff_reason" text
);
--> statement-breakpoint
ALTER TABLE "access_attempts" ADD CONSTRAINT "access_attempts_access_point_id_access_points_id_fk" FOREIGN KEY ("access_point_id") REFERENCES "public"."access_points"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_attempts" ADD CONSTRAINT "access_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_attempts" ADD CONSTRAINT "access_attempts_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_attempts" ADD CONSTRAINT "access_attempts_grant_id_access_grants_id_fk" FOREIGN KEY ("grant_id") REFERENCES "public"."access_grants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_grants" ADD CONSTRAINT "access_grants_host_user_id_users_id_fk" FOREIGN KEY ("host_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_grants" ADD CONSTRAINT "access_grants_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_grants" ADD CONSTRAINT "access_grants_entry_id_household_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."household_entries"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gate_devices" ADD CONSTRAINT "gate_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gate_devices" ADD CONSTRAINT "gate_devices_access_point_id_access_points_id_fk" FOREIGN KEY ("access_point_id") REFERENCES "public"."access_points"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_tokens" ADD CONSTRAINT "session_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_caller_id_users_id_fk" FOREIGN KEY ("caller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_callee_id_users_id_fk" FOREIGN KEY ("callee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_answerer_id_users_id_fk" FOREIGN KEY ("answerer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_reports" ADD CONSTRAINT "post_reports_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_reports" ADD CONSTRAINT "post_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_thread_id_posts_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_requests" ADD CONSTRAINT "concierge_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_requests" ADD CONSTRAINT "concierge_requests_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_items" ADD CONSTRAINT "menu_items_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_main_item_id_menu_items_id_fk" FOREIGN KEY ("main_item_id") REFERENCES "public"."menu_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_bookings" ADD CONSTRAINT "event_bookings_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_bookings" ADD CONSTRAINT "event_bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_changes" ADD CONSTRAINT "diary_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recommendations" ADD CONSTRAINT "recommendations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_invitations" ADD CONSTRAINT "household_invitations_entry_id_household_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."household_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_invitations" ADD CONSTRAINT "household_invitations_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_other_id_users_id_fk" FOREIGN KEY ("other_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcel_photos" ADD CONSTRAINT "parcel_photos_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_entries" ADD CONSTRAINT "household_entries_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_entries" ADD CONSTRAINT "household_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "households" ADD CONSTRAINT "households_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_service_id_services_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."services"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_service_id_services_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."services"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_entry_id_household_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."household_entries"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_series_id_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."series"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_amenity_id_amenities_id_fk" FOREIGN KEY ("amenity_id") REFERENCES "public"."amenities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "valet_requests" ADD CONSTRAINT "valet_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "valet_requests" ADD CONSTRAINT "valet_requests_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "valet_requests" ADD CONSTRAINT "valet_requests_vehicle_entry_id_household_entries_id_fk" FOREIGN KEY ("vehicle_entry_id") REFERENCES "public"."household_entries"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_attempts_at_id_index" ON "access_attempts" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "access_attempts_user_id_at_index" ON "access_attempts" USING btree ("user_id","at");--> statement-breakpoint
CREATE INDEX "access_grants_host_user_id_to_index" ON "access_grants" USING btree ("host_user_id","to");--> statement-breakpoint
CREATE INDEX "access_grants_household_id_from_index" ON "access_grants" USING btree ("household_id","from");--> statement-breakpoint
CREATE INDEX "access_grants_active" ON "access_grants" USING btree ("to") WHERE "access_grants"."status" = 'active';--> statement-breakpoint
CREATE INDEX "access_grants_card" ON "access_grants" USING btree ("card_number") WHERE "access_grants"."card_number" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "access_grants_active_card" ON "access_grants" USING btree ("card_number") WHERE "access_grants"."status" = 'active';--> statement-breakpoint
CREATE UNIQUE INDEX "access_points_name" ON "access_points" USING btree (lower("name")) WHERE "access_points"."active";--> statement-breakpoint
CREATE INDEX "session_tokens_session_id_index" ON "session_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "units_number" ON "units" USING btree (lower("number"));--> statement-breakpoint
CREATE INDEX "polls_closes_at_index" ON "polls" USING btree ("closes_at");--> statement-breakpoint
CREATE INDEX "posts_top_level" ON "posts" USING btree ("kind","active_at") WHERE "posts"."thread_id" is null;--> statement-breakpoint
CREATE INDEX "posts_thread_id_created_at_index" ON "posts" USING btree ("thread_id","created_at");--> statement-breakpoint
CREATE INDEX "posts_author_id_index" ON "posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "concierge_requests_user_id_start_index" ON "concierge_requests" USING btree ("user_id","start");--> statement-breakpoint
CREATE INDEX "concierge_requests_open" ON "concierge_requests" USING btree ("user_id") WHERE "concierge_requests"."status" = 'requested';--> statement-breakpoint
CREATE INDEX "concierge_requests_confirmed" ON "concierge_requests" USING btree ("start") WHERE "concierge_requests"."status" = 'confirmed';--> statement-breakpoint
CREATE INDEX "crash_reports_created_at_index" ON "crash_reports" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "menu_items_venue_id_index" ON "menu_items" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "orders_user_id_for_time_index" ON "orders" USING btree ("user_id","for_time");--> statement-breakpoint
CREATE INDEX "orders_for_time_index" ON "orders" USING btree ("for_time");--> statement-breakpoint
CREATE INDEX "orders_pay_by_index" ON "orders" USING btree ("pay_by") WHERE "orders"."pay_by" is not null;--> statement-breakpoint
CREATE INDEX "orders_open" ON "orders" USING btree ("user_id") WHERE "orders"."status" in ('placed', 'preparing', 'ready');--> statement-breakpoint
CREATE INDEX "event_bookings_user_id_end_index" ON "event_bookings" USING btree ("user_id","end");--> statement-breakpoint
CREATE INDEX "event_bookings_reminders" ON "event_bookings" USING btree ("remind_at") WHERE "event_bookings"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "events_end_index" ON "events" USING btree ("end");--> statement-breakpoint
CREATE INDEX "events_title" ON "events" USING btree (lower("title"));--> statement-breakpoint
CREATE INDEX "events_current" ON "events" USING btree ("end") WHERE "events"."current";--> statement-breakpoint
CREATE INDEX "invites_unanswered" ON "invites" USING btree ("to_user_id") WHERE "invites"."state" = 'sent';--> statement-breakpoint
CREATE INDEX "diary_changes_user_id_index" ON "diary_changes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "household_invitations_target_index" ON "household_invitations" USING btree ("target");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "conversations_other_id_last_at_index" ON "conversations" USING btree ("other_id","last_at");--> statement-breakpoint
CREATE INDEX "messages_conversation_id_sent_at_index" ON "messages" USING btree ("conversation_id","sent_at");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_conversation_id_sender_id_client_key_index" ON "messages" USING btree ("conversation_id","sender_id","client_key") WHERE "messages"."client_key" is not null;--> statement-breakpoint
CREATE INDEX "devices_session_id_index" ON "devices" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_index" ON "notifications" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "parcels_household_id_start_index" ON "parcels" USING btree ("household_id","start");--> statement-breakpoint
CREATE INDEX "parcels_open" ON "parcels" USING btree ("household_id") WHERE "parcels"."status" in ('expected', 'at_desk');--> statement-breakpoint
CREATE INDEX "charges_household_id_created_at_index" ON "charges" USING btree ("household_id","created_at");--> statement-breakpoint
CREATE INDEX "charges_created_at_index" ON "charges" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "charges_user_id_index" ON "charges" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "household_entries_household_id_index" ON "household_entries" USING btree ("household_id");--> statement-breakpoint
CREATE UNIQUE INDEX "households_current" ON "households" USING btree ("unit_id","lives_elsewhere") WHERE "households"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "users_household_id_index" ON "users" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "jobs_run_at_index" ON "jobs" USING btree ("run_at");--> statement-breakpoint
CREATE INDEX "service_requests_user_id_end_index" ON "service_requests" USING btree ("user_id","end");--> statement-breakpoint
CREATE INDEX "service_requests_user_id_service_id_end_index" ON "service_requests" USING btree ("user_id","service_id","end");--> statement-breakpoint
CREATE INDEX "service_requests_service_id_start_index" ON "service_requests" USING btree ("service_id","start");--> statement-breakpoint
CREATE INDEX "service_requests_series_id_index" ON "service_requests" USING btree ("series_id") WHERE "service_requests"."series_id" is not null;--> statement-breakpoint
CREATE INDEX "service_requests_entry_id_index" ON "service_requests" USING btree ("entry_id") WHERE "service_requests"."entry_id" is not null;--> statement-breakpoint
CREATE INDEX "service_requests_remind_at_index" ON "service_requests" USING btree ("remind_at") WHERE "service_requests"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "service_requests_open_by_user" ON "service_requests" USING btree ("user_id") WHERE "service_requests"."status" in ('requested', 'confirmed', 'in_progress');--> statement-breakpoint
CREATE INDEX "service_requests_open_by_start" ON "service_requests" USING btree ("start") WHERE "service_requests"."status" in ('requested', 'confirmed', 'in_progress');--> statement-breakpoint
CREATE INDEX "reservations_user_id_end_index" ON "reservations" USING btree ("user_id","end");--> statement-breakpoint
CREATE INDEX "reservations_user_id_amenity_id_end_index" ON "reservations" USING btree ("user_id","amenity_id","end");--> statement-breakpoint
CREATE INDEX "reservations_amenity_id_start_index" ON "reservations" USING btree ("amenity_id","start");--> statement-breakpoint
CREATE INDEX "reservations_held" ON "reservations" USING btree ("amenity_id") WHERE "reservations"."status" = 'held';--> statement-breakpoint
CREATE INDEX "reservations_remind_at_index" ON "reservations" USING btree ("remind_at") WHERE "reservations"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "reservations_catering_due" ON "reservations" USING btree ("end") WHERE "reservations"."catering_due";--> statement-breakpoint
CREATE INDEX "transit_stops_lat_index" ON "transit_stops" USING btree ("lat");--> statement-breakpoint
CREATE INDEX "valet_requests_user_id_at_index" ON "valet_requests" USING btree ("user_id","at");--> statement-breakpoint
CREATE INDEX "valet_requests_open" ON "valet_requests" USING btree ("user_id") WHERE "valet_requests"."status" in ('requested', 'retrieving', 'ready');--> statement-breakpoint
CREATE UNIQUE INDEX "valet_requests_one_per_vehicle" ON "valet_requests" USING btree ("vehicle_entry_id") WHERE "valet_requests"."status" in ('requested', 'retrieving', 'ready');